import type { Routes } from '../http/api.ts';

export const cardRoutes: Routes = () => {};
