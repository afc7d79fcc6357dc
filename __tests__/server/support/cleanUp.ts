import { removeEverything } from './servers';

jest.setTimeout(90_000);
afterAll(removeEverything);
