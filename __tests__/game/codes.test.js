import { parseEmailCode, parseInvitationCode, parseSessionCode } from '../../src/game/codes';

test.each(['123456', ' 123-456 ', 'Your code is 123456.', '١٢٣٤٥٦', '१२३४५६', '１２３４５６'])(
  'reads the email code in "%s"',
  (text) => {
    expect(parseEmailCode(text)).toBe('123456');
  },
);

test.each(['k7mp4x', 'K7M-P4X ', 'Ｋ７ＭＰ４Ｘ', 'Join me:\naroha://join/K7MP4X'])(
  'reads the session code in "%s"',
  (text) => {
    expect(parseSessionCode(text)).toBe('K7MP4X');
  },
);

test.each(['aroha://join/K7MP', 'aroha://join/K7MP4XY', 'aroha://oauthredirect'])(
  'finds no invitation in %s',
  (url) => {
    expect(parseInvitationCode(url)).toBeUndefined();
  },
);
