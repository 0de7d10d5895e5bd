import type { Routes } from '../http/api.ts';

export const projectionRoutes: Routes = () => {};
