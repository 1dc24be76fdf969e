#!/usr/bin/env node
import { join } from 'node:path';

// Once bundled, this file lies beside the web build.
process.env.WEB_DIR ||= join(__dirname, 'web');
void import('../../server/main');
