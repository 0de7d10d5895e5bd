import { fileURLToPath } from 'node:url';

// The bundle is written to apps/server/dist, so these hold for the source and the package alike.
const fromServerRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const migrationsFolder = fromServerRoot('drizzle');
export const webBuildFolder = fromServerRoot('../mobile/dist');
