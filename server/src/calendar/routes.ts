import type { Routes } from '../http/routes';

export const calendarRoutes: Routes = async () => {};
