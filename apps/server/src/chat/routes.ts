import type { Routes } from '../http/api.ts';

export const chatRoutes: Routes = () => {};
