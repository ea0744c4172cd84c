import type { Routes } from '../http/routes';

export const moneyRoutes: Routes = async () => {};
