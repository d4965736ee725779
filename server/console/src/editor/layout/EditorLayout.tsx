import type {ReactNode} from 'react';
import {Layout} from 'react-admin';
import {ScrollRestoration} from 'react-router-dom';
import {EditorAppBar} from './EditorAppBar';
import {EditorMenu} from './EditorMenu';

export function EditorLayout({children}: {children: ReactNode}) {
  return (
    <Layout appBarAlwaysOn appBar={EditorAppBar} menu={EditorMenu}>
      {children}
      <ScrollRestoration />
    </Layout>
  );
}
