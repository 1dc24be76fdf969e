import { parseServerAddress } from '../serverAddress';

test.each([
  ['stock.example.com', 'https://stock.example.com'],
  [' Https://Stock.Example.com/ ', 'https://stock.example.com'],
  ['https://stock.example.com:443/items?q=chair', 'https://stock.example.com'],
  ['stock.example.com:8443', 'https://stock.example.com:8443'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://192.168.1.20:3000', 'https://192.168.1.20:3000'],
  ['http://office.local:80', 'http://office.local'],
  ['[::1]:3000', 'http://[::1]:3000'],
  ['10.0.0.5.example.com', 'https://10.0.0.5.example.com'],
])('%j is the server at %s', (typed, value) => {
  expect(parseServerAddress(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'notAnAddress'],
  ['our server', 'notAnAddress'],
  ['admin@example.com', 'notAnAddress'],
  ['ftp://stock.example.com', 'notAnAddress'],
  ['http://stock.example.com', 'insecure'],
  ['http://172.32.0.1', 'insecure'],
])('%j is refused as %s', (typed, kind) => {
  expect(parseServerAddress(typed)).toEqual({ ok: false, failure: { kind } });
});
