export { openSqliteConnection } from '../node/sqlite';
