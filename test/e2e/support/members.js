/** Leaves `workspace.admin` as the only active member. */
async function deactivateColleagues({ admin, manager, member, colleague }) {
  for (const { id } of [manager, member, colleague]) {
    const { updatedAt } = await admin.fetchJson('GET', `/members/${id}`);
    await admin.fetchJson('PATCH', `/members/${id}`, { active: false, updatedAt });
  }
}

module.exports = { deactivateColleagues };
