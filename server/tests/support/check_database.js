// Runs before the tests, so that a missing database gives one message instead of one for each file.

import { checkMaintenanceConnection } from './temporary_database.js';

try {
    await checkMaintenanceConnection();
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
