import type { Routes } from '../../http/routes';

export const announcementRoutes: Routes = async () => {};
