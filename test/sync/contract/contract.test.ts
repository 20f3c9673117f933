import {readConfig} from '../../../server/config';
import {startServer} from '../../../server/startServer';
import {createTestDatabase} from '../createTestDatabase';
import {startMemoryServer} from '../startMemoryServer';
import {describeConflicts} from './describeConflicts';
import {describeFiles} from './describeFiles';
import {describeLibraries} from './describeLibraries';
import {describeLimits} from './describeLimits';
import {describeRecords} from './describeRecords';

function describeContract(startImplementation) {
  let server;
  beforeAll(async () => {
    server = await startImplementation({registrationsPerHour: 1000});
  });
  afterAll(() => server?.stop());

  const getServerUrl = () => server.url;
  describeLibraries(getServerUrl);
  describeRecords(getServerUrl);
  describeConflicts(getServerUrl);
  describeFiles(getServerUrl);
  describeLimits(getServerUrl, startImplementation);
}

describe('in-memory stand-in', () => {
  describeContract(startMemoryServer);
});

describe('PostgreSQL server', () => {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
  });

  describe('contract', () => {
    describeContract(overrides =>
      startServer({
        ...readConfig(database.environment),
        logLevel: 'silent',
        ...overrides,
      }),
    );
  });

  afterAll(() => database?.drop());
});
