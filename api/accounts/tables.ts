import type { Flag } from '@/api/platform/tables';
import type { Role } from '@/domain/accounts/roles';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    /** The address that the account takes once the link sent to it is opened. */
    pending_email: string | null;
    password_hash: string | null;
    display_name: string;
    phone: string | null;
    preferences: string;
    email_confirmed: Flag;
    created_at: number;
  };
  /** A push token belongs to a sign-in, so that signing out stops the messages. */
  sessions: {
    token_hash: string;
    user_id: string;
    push_token: string | null;
    user_agent: string | null;
    created_at: number;
    last_used_at: number;
  };
  orgs: { id: string; name: string; timezone: string; created_at: number };
  memberships: {
    id: string;
    org_id: string;
    /** Null until the invitation is accepted. */
    user_id: string | null;
    role: Role;
    /** The sites that a viewer sees; null for all. */
    site_ids: string | null;
    invited_email: string;
    invite_token_hash: string | null;
    mailed_token_hash: string | null;
    invite_expires_at: number | null;
    invited_by: string | null;
    created_at: number;
  };
  api_tokens: { id: string; org_id: string; name: string; token_hash: string; created_at: number };
  shares: {
    id: string;
    site_id: string;
    from_org_id: string;
    /** Null until the code is accepted. */
    to_org_id: string | null;
    code_hash: string | null;
    code_expires_at: number | null;
    offered_by: string | null;
    created_at: number;
  };
  /** An address has one link for each purpose, so asking again cancels the last. */
  mailed_links: {
    email: string;
    purpose: 'magic' | 'confirm';
    token_hash: string;
    code_hash: string | null;
    code_tries: number;
    resets_password: Flag;
    expires_at: number;
  };
  setup_links: { token_hash: string };
  sending_counts: { org_id: string; allowance: string; hour: number; used: number };
}
