import { CodePanel } from '@/components/common/CodePanel';
import { APP_NAME } from '@/config/app';
import { replaceLinkCode } from '@/services/courses/families';

interface LinkCodePanelProps {
  pupilId: string;
  name: string;
  code: string;
}

export const LinkCodePanel = ({ pupilId, name, code }: LinkCodePanelProps) => (
  <CodePanel
    name="link code"
    code={code}
    invitation={`To follow ${name}'s outings, sign up to ${APP_NAME} as a parent and enter the link code ${code}.`}
    replace={() => replaceLinkCode(pupilId)}
  />
);
