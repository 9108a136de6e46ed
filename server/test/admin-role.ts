import { randomBytes } from 'node:crypto';

/** Creates a role with the panel's grants. `url` logs in as the owner and switches to that role. */
export async function createAdminRole(database) {
  const roleName = `pos_temporary_${randomBytes(6).toString('hex')}`;
  await database.query(`create role ${roleName}`);
  await database.query(`grant ${roleName} to current_user`);
  await database.query('select grant_admin_access($1)', roleName);

  const separator = database.url.includes('?') ? '&' : '?';
  return {
    url: `${database.url}${separator}options=${encodeURIComponent(`-c role=${roleName}`)}`,
    async drop() {
      await database.query(`drop owned by ${roleName}`);
      await database.query(`drop role ${roleName}`);
    },
  };
}
