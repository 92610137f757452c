// Runs the Python of server/.venv in server/, with this script's arguments.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const isWindows = process.platform === 'win32';
const serverDirectory = path.resolve(__dirname, '..', 'server');
const venvPythonPath = path.join('.venv', isWindows ? 'Scripts/python.exe' : 'bin/python');
const pythonPath = path.join(serverDirectory, venvPythonPath);

if (!existsSync(pythonPath)) {
  const createCommand = `${isWindows ? 'py' : 'python3'} -m venv server/.venv`;
  const installCommand = `${path.join('server', venvPythonPath)} -m pip install -r server/requirements-dev.txt`;
  console.error(`The server's packages are missing. Run: ${createCommand} && ${installCommand}`);
  process.exit(1);
}

const pythonProcess = spawn(pythonPath, process.argv.slice(2), {
  cwd: serverDirectory,
  stdio: 'inherit',
});

// A signal sent to this process alone would otherwise leave the server running.
process.on('SIGINT', () => pythonProcess.kill('SIGTERM'));
process.on('SIGTERM', () => pythonProcess.kill('SIGTERM'));
pythonProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
