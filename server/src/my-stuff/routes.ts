import type { Routes } from '../http/routes';

export const myStuffRoutes: Routes = async () => {};
