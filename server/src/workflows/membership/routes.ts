import type { Routes } from '../../http/routes';

export const membershipRoutes: Routes = async () => {};
