import { firstNameOf, MAX_DROPS, REFERRAL_WORTH } from '@hantar/core';
import type { FastifyRequest } from 'fastify';
import { findInviter, limitCodeGuesses } from '../../customers/accounts/referral-codes.ts';
import { refusalFor } from '../../platform/http/errors.ts';
import { addressOf } from '../../platform/http/rate-limit.ts';
import type { Services, Subject } from '../../platform/services.ts';
import { previewTags, type Preview } from '../../platform/http/preview-tags.ts';

const CALCULATOR: Preview = {
  title: 'What would this delivery cost?',
  description: `All-in prices across Singapore, from a motorcycle to a lorry, with up to ${MAX_DROPS} drop-offs. No sign-up needed.`,
  picture: 'calculator',
};

/** For a code that is dead or cannot be checked. It promises nothing. */
const PLAIN: Preview = { ...CALCULATOR, title: 'Send a parcel across Singapore' };

async function invitationPreview(services: Services, request: FastifyRequest): Promise<Preview> {
  await limitCodeGuesses(services, request.url, addressOf(request));
  const inviter = await findInviter(services.db, request.url);
  if (!inviter) return PLAIN;
  return {
    title: `${firstNameOf(inviter.name)} invited you: ${REFERRAL_WORTH} each`,
    description: `Send your first parcel with Hantar, and you both get ${REFERRAL_WORTH} off your next.`,
    picture: 'invitation',
  };
}

/** Serves the web app at the paths that people share, with a preview for readers that run no script. */
export const previewsSubject: Subject = {
  mount({ app }, services) {
    function serve(path: string, previewOf: (request: FastifyRequest) => Promise<Preview>): void {
      const { readWebPage } = app;
      if (!readWebPage) return;
      app.get(path, { schema: { hide: true } }, async (request, reply) => {
        // The app must open all the same, and will say what is wrong. A surprise is logged.
        const preview = await previewOf(request).catch((error: unknown) => {
          refusalFor(error, request.log);
          return PLAIN;
        });
        const tags = previewTags(preview, services.publicUrl()).text;
        const page = (await readWebPage()).replace('</title>', (end) => end + tags);
        return reply.type('text/html; charset=utf-8').send(page);
      });
    }

    serve('/invite/*', (request) => invitationPreview(services, request));
    serve('/calculator', () => Promise.resolve(CALCULATOR));
  },
};
