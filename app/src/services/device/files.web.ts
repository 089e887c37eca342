import type { files as phoneFiles } from './files';

const opened: string[] = [];

export const files: typeof phoneFiles = {
  read: async uri => (await fetch(uri)).arrayBuffer(),

  open({ name, contentType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
    link.download = name;
    link.click();
    opened.push(link.href);
    return Promise.resolve();
  },

  discardOpened: () => opened.splice(0).forEach(address => URL.revokeObjectURL(address)),
};
