import AppText from './AppText';

const APP_NAME = 'Aroha';

function Wordmark({ size }) {
  return (
    <AppText
      role="heading"
      variant="term"
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.2 }}
    >
      {APP_NAME}
    </AppText>
  );
}

export default Wordmark;
