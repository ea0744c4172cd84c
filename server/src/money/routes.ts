import type { Routes } from '../http/routes';
import { expenseRoutes } from './expense-routes';
import { shoppingRoutes } from './shopping-routes';

export const moneyRoutes: Routes = async (app) => {
  await app.register(shoppingRoutes);
  await app.register(expenseRoutes);
};
