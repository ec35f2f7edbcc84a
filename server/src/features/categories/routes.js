import { categoryChangeSchema, categorySchema } from '@sullam/ledger';
import { addCategory, changeCategory } from './service.js';

export const categoryRoutes = [
  {
    on: 'POST B/categories',
    summary:
      "Adds a category of the building's own, and gives it. An expense names it by its `id`, and the building lists them in `categories`.",
    access: 'keepBooks',
    body: categorySchema,
    status: 201,
    run: addCategory,
  },
  {
    on: 'PATCH B/categories/:categoryId',
    summary: 'Changes an own category or puts it away, and gives it. Its expenses keep it.',
    access: 'keepBooks',
    body: categoryChangeSchema,
    run: changeCategory,
  },
];
