import { LEGAL_PAGES } from '@hantar/core';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { openWebPage } from '../services/device/browser';
import { serverAddress } from '../services/server/server-address';
import { space } from '../theme/index.ts';
import { Button, LinkRow, MenuGroup, Row, Stack, Text } from '../ui/index.ts';

const { terms, privacy, deletion } = LEGAL_PAGES;

const open = ({ path }: { path: string }): void => openWebPage(serverAddress() + path);

export function SignUpConsent(): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption" align="center">
        By creating an account, you accept our terms and our use of your data.
      </Text>
      <Row wrap gap="none" justify="center" style={{ columnGap: space.xl }}>
        {Object.values(LEGAL_PAGES).map((page) => (
          <Button key={page.path} variant="link" label={page.title} onPress={() => open(page)} />
        ))}
      </Row>
    </Stack>
  );
}

export function LegalRows(): ReactElement {
  return (
    <MenuGroup title="Legal">
      <LinkRow icon={FileText} title={terms.title} onPress={() => open(terms)} />
      <LinkRow icon={ShieldCheck} title={privacy.title} onPress={() => open(privacy)} />
      <LinkRow icon={UserX} title="How deletion works" onPress={() => open(deletion)} />
    </MenuGroup>
  );
}
