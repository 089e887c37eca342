-- What Drizzle's tables cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
