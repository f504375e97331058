export * from './generated';
export { createClient, type Client } from './generated/client';
export { client } from './generated/client.gen';
