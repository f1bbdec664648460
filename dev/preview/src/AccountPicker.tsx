import type { TokenResponse } from "@kairan/mobile/src/api/schema";
import { getInitials } from "@kairan/mobile/src/lib/text";
import axios from "axios";
import { useEffect, useState } from "react";

import { apiUrl } from "./apiUrl";
import { browserTokenStorage } from "./browserTokenStorage";

interface DemoAccount {
  email: string;
  name: string;
  description: string;
}

const http = axios.create({ baseURL: apiUrl });

async function signIn(email: string): Promise<void> {
  await http.post("/auth/code", { email });
  const mail = await http.get<{ code: string }>("/dev/sign-in-code", { params: { email } });
  const tokens = await http.post<TokenResponse>("/auth/verify", { email, code: mail.data.code });
  await browserTokenStorage.saveTokens(tokens.data);
  location.assign("/");
}

export function AccountPicker() {
  const [accounts, setAccounts] = useState<DemoAccount[]>([]);

  useEffect(() => {
    void http.get<DemoAccount[]>("/dev/accounts").then((response) => setAccounts(response.data));
  }, []);

  return (
    <nav className="account-picker" aria-label="Demo accounts">
      {accounts.map(({ email, name, description }) => (
        <button key={email} onClick={() => signIn(email)}>
          <span aria-hidden>{getInitials(name)}</span>
          <strong>{name}</strong>
          {description}
        </button>
      ))}
    </nav>
  );
}
