import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useUndo} from '../../state/undo';
import {layout} from '../../stylesheets/layout';
import {useLocale} from './locale';
import {Note} from './Note';
import {UndoBar} from './UndoBar';
import {useAction} from './useAction';
import {saveFailure} from './useSave';

/** Offers to undo the last stored edit, unless that is older than the screen. */
export const LibraryUndo = ({showsLastEdit}: {showsLastEdit?: boolean}) => {
  const locale = useLocale();
  const edit = useUndo();
  const [earlier] = useState(showsLastEdit ? null : edit);
  const {run, notice} = useAction(edit);
  const isFocused = useIsFocused();
  if (!edit || !isFocused || edit === earlier) {
    return null;
  }
  return (
    <>
      {notice && (
        <View style={layout.padded}>
          <Note announce {...notice} />
        </View>
      )}
      <UndoBar
        label={edit.label}
        onUndo={() => run(edit.undo, error => saveFailure(locale, error))}
        onDismiss={edit.dismiss}
      />
    </>
  );
};
