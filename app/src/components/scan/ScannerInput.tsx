import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {TextInput} from 'react-native';

const REFOCUS_MS = 400;

/**
 * Installed apps hear a keyboard scanner only through a focused field. This unseen one takes the
 * focus whenever no other field has it, without raising the on-screen keyboard.
 */
export function ScannerInput({onCode}: {onCode: (code: string) => void}) {
  const input = useRef<TextInput>(null);
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [inFront]);
  if (!inFront) return null;
  return (
    <TextInput
      ref={input}
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      className="absolute h-px w-px opacity-0"
      onSubmitEditing={({nativeEvent: {text}}) => {
        input.current?.clear();
        if (text.trim() !== '') onCode(text.trim());
      }}
    />
  );
}
