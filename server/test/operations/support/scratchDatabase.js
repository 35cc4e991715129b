import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getDatabaseUrl } from '../../support/testDatabase.js';

/** Runs one statement on a connection of its own and returns the rows. */
export const runStatement = async (databaseUrl, statement) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
};

/** Creates a database that the test may alter freely: a copy of `templateName`. */
export const createScratchDatabase = async (templateName = 'template0') => {
  const name = `amikina_scratch_${randomBytes(6).toString('hex')}`;
  await runStatement(
    getDatabaseUrl(),
    `create database ${name} template ${templateName}`,
  );
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      runStatement(getDatabaseUrl(), `drop database ${name} with (force)`),
  };
};
