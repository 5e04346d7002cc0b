/** Serves the tour's story to a test that cannot hold the server in its own process. */
import { writeFileSync } from 'node:fs';
import { startTestDemo } from '@hantar/testing';
import { LONG_DETAILS, tellStory } from './story.ts';

const demo = await startTestDemo();
const customer = await demo.signUp(LONG_DETAILS);
const story = await tellStory(demo, customer);
writeFileSync(
  process.env.STORY_FILE,
  JSON.stringify({ story, userId: customer.user.id, token: customer.token }),
);
process.once('SIGTERM', () => demo.close().finally(() => process.exit()));
console.log(`The story is running at ${demo.url}`);
