import { initial } from './001-initial';

/** In order: a database's `user_version` is the number of these that it has had. */
export const MIGRATIONS: readonly string[] = [initial];
