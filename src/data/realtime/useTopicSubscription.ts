import { useEffect } from 'react';
import { socket } from './socket';

type Topic = { kind: 'league' | 'venue'; id: string };

const activeTopics = new Set<Topic>();

function sendActiveTopics(): void {
  if (socket.connected) {
    socket.emit('topics:set', { topics: [...activeTopics] });
  }
}

/** Receives a league's or a venue's change events while the component is mounted. */
export function useTopicSubscription(kind: Topic['kind'], id: string | undefined): void {
  useEffect(() => {
    if (id === undefined) {
      return;
    }
    const topic = { kind, id };
    activeTopics.add(topic);
    sendActiveTopics();
    socket.on('connect', sendActiveTopics);
    return () => {
      socket.off('connect', sendActiveTopics);
      activeTopics.delete(topic);
      sendActiveTopics();
    };
  }, [kind, id]);
}
