import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconTile, MenuSheet } from '../../../components/common';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { BlockDialog } from '../../safety/components/BlockDialog';
import { ReportSheet } from '../../safety/components/ReportSheet';

/** The profile's button for reporting or blocking `member`. */
export const SafetyMenu = ({ member }) => {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const [isBlocking, setIsBlocking] = useState(false);

  // The screens beneath this one may be her chat or her event.
  const handleBlocked = () => navigation.popToTop();

  return (
    <>
      <IconTile
        icon="ellipsis-horizontal"
        label="Report or block"
        tone="scrim"
        size={MIN_TOUCH_SIZE}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={member.firstName}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            label: 'Report',
            icon: 'flag',
            isDanger: true,
            onPress: () => setIsReporting(true),
          },
          {
            label: 'Block',
            icon: 'ban',
            isDanger: true,
            onPress: () => setIsBlocking(true),
          },
        ]}
      />
      <ReportSheet
        isVisible={isReporting}
        targetType="user"
        targetId={member.id}
        member={member}
        onClose={() => setIsReporting(false)}
        onBlocked={handleBlocked}
      />
      <BlockDialog
        isVisible={isBlocking}
        member={member}
        onClose={() => setIsBlocking(false)}
        onBlocked={handleBlocked}
      />
    </>
  );
};
