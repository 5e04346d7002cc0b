// npm runs `prepare`, and not `prepack`, when another project installs this one from git. It also
// runs it after every install in a clone, which must not wait for a build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const installingProject = realpathSync(process.env.npm_config_local_prefix ?? '.');
if (installingProject !== realpathSync('.')) execSync('npm run prepack', { stdio: 'inherit' });
