"""A chat-completions endpoint on loopback that records requests and replies as configured."""

import json
import threading
from contextlib import suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


def build_completion(content="Replaced the capacitor.", finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason, "logprobs": None}
    completion = {"id": "chatcmpl-1", "object": "chat.completion", "choices": [choice]}
    return json.dumps(completion).encode()


@dataclass
class RecordedRequest:
    path: str
    authorization: str | None
    body: dict


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        endpoint = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        endpoint.requests.append(RecordedRequest(self.path, self.headers["Authorization"], body))
        endpoint.on_request()

        self.send_response(endpoint.status_code)
        for name, value in endpoint.reply_headers.items():
            self.send_header(name, value)
        self.end_headers()
        # Leading whitespace keeps the connection busy, as some gateways do while a model runs.
        with suppress(ConnectionError):
            while endpoint.is_stalled and not endpoint.closed_event.wait(0.02):
                self.wfile.write(b" ")
            self.wfile.write(endpoint.reply_body)

    def log_message(self, *args):
        pass


class ModelEndpoint(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.on_request = lambda: None
        self.status_code = 200
        self.reply_headers = {"Content-Type": "application/json"}
        self.reply_body = build_completion()
        self.is_stalled = False
        self.closed_event = threading.Event()
