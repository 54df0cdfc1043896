from twoshores.jobs import RATES_JOB, try_job_lock


def invoke_update(app):
    return app.test_cli_runner().invoke(args=["rates", "update"])


def test_update_reports_its_counts(app, feed):
    feed.publish_rate("2027-01-22")
    feed.set_reply("2027-01-21", "", 500)

    result = invoke_update(app)

    assert (result.exit_code, result.stdout) == (0, "Days stored: 1. Days failed: 1.\n")


def test_update_fails_if_the_feed_has_no_rates(app, feed):
    result = invoke_update(app)

    assert result.exit_code == 1
    assert "RATES_FEED_URL returned no rates" in result.stderr


def test_update_sends_no_request_while_the_job_runs(app, feed):
    with try_job_lock(RATES_JOB):
        result = invoke_update(app)

    assert (result.exit_code, feed.requests) == (1, [])
