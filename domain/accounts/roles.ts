export const ROLES = ['viewer', 'operator', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export function isRole(access: string): access is Role {
  return ROLES.includes(access as Role);
}

export function roleAllows(role: Role, needed: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(needed);
}

export const ROLE_WORDS: Record<Role, { name: string; withArticle: string; can: string }> = {
  viewer: { name: 'Viewer', withArticle: 'a viewer', can: 'Reads the sites shared with them, and changes nothing' },
  operator: {
    name: 'Operator',
    withArticle: 'an operator',
    can: 'Answers alerts, and edits rules, dashboards and reports',
  },
  admin: { name: 'Admin', withArticle: 'an admin', can: 'Manages everything, including sites, devices and members' },
};
