import {type Message, Note} from '../generic/Note';

export const Notes = ({messages}: {messages: (Message | null)[]}) =>
  messages.map(
    (message, index) => message && <Note key={index} {...message} />,
  );
