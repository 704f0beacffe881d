const PHRASES = {
  next: 'next|next (?:one|step|question|lesson)|continue|carry on|go on|move on|keep going|done|i am done|ready|start|finish|finished',
  repeat: 'repeat|repeat (?:that|it|the question)|again|(?:say|read) (?:that |it )?again|start again|pardon',
  slower: 'slower|slow down|(?:speak|talk|go) (?:slower|more slowly)|too fast',
  faster: 'faster|quicker|speed up|(?:speak|talk|go) faster|too slow',
  hint: '(?:(?:give me|i need|can i have) )?(?:a |another |the next )?(?:hints?|clue)|i am stuck',
  stop: 'stop|stop (?:listening|talking|hands free)|pause|quit|exit|be quiet',
  yes: 'yes|yeah|yep',
  no: 'no|nope|no (?:carry on|continue)|not now|do not skip|don t skip',
  help: 'help|what can i say',
};
export type Command = keyof typeof PHRASES;

const COURTESY = /^(?:(?:ok|okay|um|er|right|yes|please|can you|could you) )+| (?:please|thanks|thank you)$/g;

/** A command is the whole phrase, so "what happens next?" and "stop the bacteria" are not commands. */
export function commandIn(phrase: string): Command | undefined {
  const words =
    phrase
      .toLowerCase()
      .replace(/i['’]m/, 'i am')
      .match(/[a-z\d]+/g) ?? [];
  const bare = words.join(' ').replace(COURTESY, '');
  return (Object.keys(PHRASES) as Command[]).find((command) =>
    new RegExp(`^(?:${PHRASES[command]})$`).test(bare),
  );
}
