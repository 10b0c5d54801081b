// One scheduled run, in a process of its own: it cannot slow or crash the server, and gives all its memory back.
import { describeImport } from '../importing/report';
import { describeRun, runSource } from './run';

export interface RunMessage {
  level: 'info' | 'warn' | 'error';
  result: string;
  report?: string[];
}

// It ends with its server. The next run resumes.
process.on('disconnect', () => process.exit());

async function run(dataDir: string, name: string): Promise<RunMessage | undefined> {
  const report = await runSource(dataDir, name, { waiting() {}, step() {} }, { scheduled: true });
  if (!report) return undefined;
  return {
    level: report.refused.length > 0 ? 'warn' : 'info',
    result: describeRun(report),
    report: describeImport(report),
  };
}

const message = await run(process.argv[2], process.argv[3]).catch((error: Error): RunMessage => ({
  level: 'error',
  result: error.message,
}));
if (message) process.send?.(message, () => process.exit(Number(message.level === 'error')));
else process.exit();
