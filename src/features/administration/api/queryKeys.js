export const administrationKeys = {
  all: ['administration'],
  invitations: ['administration', 'invitations'],
  departments: ['administration', 'departments'],
  workspace: ['administration', 'workspace'],
  timeZones: (language) => ['timeZones', language],
};
