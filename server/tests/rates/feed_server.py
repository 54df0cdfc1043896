"""A loopback HTTP server in place of the rate feed."""

from http import HTTPStatus

from werkzeug import Request, Response

HEADER = "Country,Currency,ISO Code,UIC Code,Rate,Rate convention,Reference date (CET)"


def build_line(day, rate="90", code="INR", country="INDIA", name="Indian Rupee"):
    return f"{country},{name},{code},000,{rate},Foreign currency amount for 1 Euro.,{day}"


def build_file(*lines):
    return "\n".join([HEADER, *lines, "", "", "# Rates are indicative, and may change.", ""])


class FeedServer:
    """A WSGI application. A day without a configured reply gets a file without rows."""

    def __init__(self):
        self.replies = {}
        self.requests = []

    @property
    def requested_days(self):
        return [request.args["referenceDate"] for request in self.requests]

    def publish_rate(self, day, rate="90", **fields):
        self.set_reply(day, build_file(build_line(day, rate, **fields)))

    def set_reply(self, day, body, status=HTTPStatus.OK):
        self.replies[day] = (body, status)

    def __call__(self, environ, start_response):
        request = Request(environ)
        self.requests.append(request)
        body, status = self.replies.get(request.args["referenceDate"], (build_file(), 200))
        return Response(body, status)(environ, start_response)
