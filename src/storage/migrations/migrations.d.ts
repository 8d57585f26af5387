/** Types of the index that drizzle-kit generates. Keys sort in migration order. */
declare const migrationIndex: { migrations: Record<string, string> };
export default migrationIndex;
