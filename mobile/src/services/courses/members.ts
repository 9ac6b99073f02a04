import { call } from '@/services/api/client';
import { membersApi, type Member, type MemberChange } from '@outdoor/contract/members';
import {
  schoolAccountsApi,
  type ClassListImport,
  type ClassListPreview,
  type Credentials,
} from '@outdoor/contract/school-accounts';
import { MINUTE } from '@outdoor/contract/time';

import { dropMember, refreshFamilies, refreshMembers, storeMember } from './cache';

/** Hashing 500 passwords takes a while. */
const IMPORT_TIMEOUT_MS = 5 * MINUTE;

const paramsOf = ({ courseId, userId }: Member) => ({ id: courseId, userId });

export const addMember = async (id: string, login: string): Promise<Member> => {
  const member = await call(membersApi.add, { params: { id }, body: { login } });
  storeMember(member);
  return member;
};

export const updateMember = async (member: Member, body: MemberChange): Promise<void> =>
  storeMember(await call(membersApi.update, { params: paramsOf(member), body }));

export const removeMember = async (member: Member): Promise<void> => {
  await call(membersApi.remove, { params: paramsOf(member) });
  dropMember(member.courseId, member.userId);
  void refreshFamilies();
};

export const resetPassword = (member: Member): Promise<Credentials> =>
  call(schoolAccountsApi.resetPassword, { params: paramsOf(member) });

export const previewClassList = (id: string, text: string): Promise<ClassListPreview> =>
  call(schoolAccountsApi.preview, { params: { id }, body: { text } });

export const importClassList = async (
  id: string,
  body: ClassListImport
): Promise<Credentials[]> => {
  const request = { params: { id }, body };
  const { items } = await call(schoolAccountsApi.create, request, { timeout: IMPORT_TIMEOUT_MS });
  void refreshMembers(id);
  return items;
};
