import type { Routes } from '../http/routes';

export const fileRoutes: Routes = async () => {};
