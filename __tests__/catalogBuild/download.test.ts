import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { downloadMissingFile, type DownloadMode } from '@/scripts/catalog/downloadMissingFile';

import { createTemporaryDirectory } from './temporaryDirectory';

type Responder = (response: ServerResponse) => void;

const CONTENT = 'archive content';
const HEADERS = { 'Content-Length': CONTENT.length };

const sendContent: Responder = (response) => response.end(CONTENT);
const sendWrongContent: Responder = (response) => response.end('other content');
const sendNotFound: Responder = (response) => response.writeHead(404).end();
const sendStalledBody: Responder = (response) => response.writeHead(200, HEADERS).write('a');
const sendTruncatedBody: Responder = (response) =>
  response.writeHead(200, HEADERS).write('a', () => response.destroy());

const sendResponse = jest.fn<void, [ServerResponse]>();
const logMessage = jest.fn();
let server: Server;
let dataDirectory: string;

beforeEach(async () => {
  sendResponse.mockReset().mockImplementation(sendContent);
  logMessage.mockReset();
  dataDirectory = path.join(createTemporaryDirectory(), 'data');
  server = createServer((_, response) => sendResponse(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function downloadArchive(mode: DownloadMode, timeoutMs = 30_000) {
  const { port } = server.address() as AddressInfo;
  const sha256 = createHash('sha256').update(CONTENT).digest('hex');
  const file = { fileName: 'table.zip', url: `http://127.0.0.1:${port}/`, sha256, timeoutMs };
  return downloadMissingFile({ file, dataDirectory, mode, logMessage });
}

function expectFailure(expectedMessage: string) {
  expect(readdirSync(dataDirectory)).toEqual(['table.zip.failed']);
  expect(logMessage).toHaveBeenLastCalledWith(expect.stringContaining(expectedMessage));
}

test('saves a response with the expected hash', async () => {
  await downloadArchive('once');
  expect(readFileSync(path.join(dataDirectory, 'table.zip'), 'utf8')).toBe(CONTENT);
});

test.each([
  ['a wrong hash', sendWrongContent, 'Expected SHA-256'],
  ['a truncated body', sendTruncatedBody, 'Download failed'],
  ['an HTTP error', sendNotFound, '404'],
])('saves no archive after %s', async (_, responder, expectedMessage) => {
  sendResponse.mockImplementation(responder);
  await downloadArchive('once');
  expectFailure(expectedMessage);
});

test('times out on a stalled body', async () => {
  sendResponse.mockImplementation(sendStalledBody);
  await downloadArchive('once', 300);
  expectFailure('timeout');
});

test('"once" does not retry a failed download', async () => {
  sendResponse.mockImplementationOnce(sendNotFound);
  await downloadArchive('once');
  await downloadArchive('once');
  expect(sendResponse).toHaveBeenCalledTimes(1);
});

test('"always" retries a failed download', async () => {
  sendResponse.mockImplementationOnce(sendNotFound);
  await downloadArchive('once');
  await downloadArchive('always');
  expect(readdirSync(dataDirectory)).toEqual(['table.zip']);
});

test('"always" does not download an existing file', async () => {
  await downloadArchive('always');
  await downloadArchive('always');
  expect(sendResponse).toHaveBeenCalledTimes(1);
});

test('"never" sends no request', async () => {
  await downloadArchive('never');
  expect(sendResponse).not.toHaveBeenCalled();
});

test('logs the cause of a network error', async () => {
  sendResponse.mockImplementation((response) => response.destroy());
  await downloadArchive('once');
  expectFailure('fetch failed: other side closed');
});
