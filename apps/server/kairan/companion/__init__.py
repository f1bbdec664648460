"""Links to the companion tools, and the reports and survey results that the tools deliver."""
