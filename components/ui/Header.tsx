import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { ScreenScrolledContext } from '@/context/screenFrame';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Collapsible } from './Collapsible';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderTitle, type HeaderTitleProps } from './HeaderTitle';
import { HeaderWatermark } from './HeaderWatermark';
import { Icon } from './Icon';
import { Inline } from './Inline';
import { Logo } from './Logo';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps extends HeaderTitleProps {
  /** One short translated word, drawn behind the title. */
  watermarkText?: string;
  /** Defaults to `logo` inside the tabs and to `back` elsewhere. */
  leading?: 'logo' | 'back';
  /** The text beside the back chevron, such as the previous screen's title. */
  backLabel?: string;
  /** `IconButton`s with `variant="header"`. */
  actions?: ReactNode;
  /** Keeps the header on one line regardless of the scroll offset and the keyboard. */
  collapsed?: boolean;
}

export function Header({
  title,
  subtitle,
  onSubtitlePress,
  watermarkText,
  leading,
  backLabel,
  actions,
  collapsed = false,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const isScrolled = use(ScreenScrolledContext);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isCollapsed = collapsed || isScrolled || isKeyboardVisible;
  const hasBackButton = leading ? leading === 'back' : !isInsideTabs;

  return (
    <View style={[styles.header, { backgroundColor: colors.primary, paddingTop: insets.top }]}>
      <FocusedStatusBar style="light" />
      {watermarkText && !isCollapsed ? <HeaderWatermark text={watermarkText} /> : null}
      <Inline gap="none" style={styles.toolbar}>
        {hasBackButton ? (
          <Touchable
            aria-label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          >
            <Icon name="chevron-left" size={28} tone="onPrimary" />
            {!isCollapsed && (
              <Text variant="label" tone="onPrimary" numberOfLines={1} style={styles.backLabel}>
                {backLabel ?? t('common.back')}
              </Text>
            )}
          </Touchable>
        ) : (
          <View style={styles.logo}>
            <Logo showName={!isCollapsed} />
          </View>
        )}
        <Stack fill>
          {isCollapsed && (
            <Text role="heading" variant="section" tone="onPrimary" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Stack>
        {actions}
      </Inline>
      {!collapsed && (
        <Collapsible collapsed={isCollapsed}>
          <HeaderTitle
            title={title}
            subtitle={subtitle}
            onSubtitlePress={isCollapsed ? undefined : onSubtitlePress}
          />
        </Collapsible>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  toolbar: { minHeight: 52, paddingHorizontal: 10 },
  backButton: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '65%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xxs,
    paddingRight: 10,
    borderRadius: RADIUS.control,
  },
  backLabel: { flexShrink: 1 },
  logo: { paddingHorizontal: 10 },
});
