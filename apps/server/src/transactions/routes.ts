import type { Routes } from '../http/api.ts';

export const transactionRoutes: Routes = () => {};
