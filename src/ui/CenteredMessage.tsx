import { StyleSheet } from 'react-native';

import { Text } from './Text';

export interface CenteredMessageProps {
  title: string;
  message: string;
}

/** The parent sets the gap between the two texts. */
export function CenteredMessage({ title, message }: CenteredMessageProps) {
  return (
    <>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
