export { createClient, type Call } from '@hantar/server';
