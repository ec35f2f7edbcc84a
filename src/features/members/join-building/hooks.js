import { INVITE_LENGTH, readInviteCode } from '@sullam/ledger';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEnterBuilding } from '../../../entities/building/hooks';
import { previewInvite, redeemInvite } from './api';

/** Asks what a code is for as soon as it is whole. One that this user has used opens its building. */
export function useInvitePreview(typed) {
  const enter = useEnterBuilding();
  const code = readInviteCode(typed);
  const preview = useMutation({
    networkMode: 'always',
    async mutationFn(asked) {
      const invite = await previewInvite(asked);
      if (invite.isJoined) enter((await redeemInvite({ code: asked })).building);
      return invite;
    },
  });
  const { mutate, reset } = preview;
  useEffect(() => {
    if (code.length === INVITE_LENGTH) mutate(code);
    else reset();
  }, [code, mutate, reset]);
  return preview;
}
