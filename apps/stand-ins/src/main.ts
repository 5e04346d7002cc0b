import { builtWebApp } from '@hantar/server';
import { runDemo } from './demo.ts';

await runDemo(builtWebApp());
