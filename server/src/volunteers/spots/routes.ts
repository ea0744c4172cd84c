import type { Routes } from '../../http/routes';

export const spotRoutes: Routes = async () => {};
