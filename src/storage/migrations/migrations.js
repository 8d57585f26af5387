// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo
// Metro caches this file with the SQL inlined, so an edit to a listed script needs `--clear`.

import m0000 from './0000_create_schema.sql';
import journal from './meta/_journal.json';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  